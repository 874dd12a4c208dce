import type { CSSProperties } from 'react';

interface Props {
  /** An import from `ionicons/icons`. */
  icon: string;
  /** Mirrored in right-to-left languages. */
  directional?: boolean;
}

// The rules that ionicons' drawings expect from the element around them.
const RULES =
  '<style>svg{stroke:black}.ionicon-fill-none{fill:none}.ionicon-stroke-width{stroke-width:32px}</style></svg>';

/** Drawn as a mask, since a Summary holds hundreds and each `ion-icon` parses its own copy. */
export function Icon({ icon, directional }: Props) {
  const style = { '--icon': `url("${icon.replace('</svg>', RULES)}")` } as CSSProperties;
  return <span className={directional ? 'icon directional' : 'icon'} style={style} aria-hidden />;
}
