import './stepTabs.css';

interface Props {
  label: string;
  names: readonly string[];
  current: number;
  onPick: (index: number) => void;
}

/** A few named steps above the page's heading. Each can be tapped. */
export function StepTabs({ label, names, current, onPick }: Props) {
  return (
    <nav className="step-tabs" aria-label={label}>
      {names.map((name, index) => (
        <button
          key={name}
          type="button"
          className={index <= current ? 'reached' : undefined}
          aria-current={index === current ? 'step' : undefined}
          onClick={() => onPick(index)}
        >
          <span aria-hidden>{index + 1}</span>
          <span className="step-name">{name}</span>
        </button>
      ))}
    </nav>
  );
}
