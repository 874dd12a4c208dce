import { weakMapMemoize } from 'reselect';

interface Props {
  /** An import from `ionicons/icons`. */
  icon: string;
  /** Mirrored in right-to-left languages. */
  directional?: boolean;
}

/** Parses a drawing once and copies it from then on, since a Summary holds hundreds and `ion-icon` parses each. */
const drawer = weakMapMemoize((icon: string) => {
  const drawing = document.createRange().createContextualFragment(icon.slice(icon.indexOf('<svg')));
  return (holder: HTMLElement | null) => holder?.replaceChildren(drawing.cloneNode(true));
});

export function Icon({ icon, directional }: Props) {
  return <span ref={drawer(icon)} className={directional ? 'icon directional' : 'icon'} aria-hidden />;
}
