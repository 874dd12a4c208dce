import { IonSearchbar } from '@ionic/react';
import { useEffect, useRef } from 'react';

interface Props {
  label: string;
  value: string;
  onText: (text: string) => void;
}

export function Searchbar({ label, value, onText }: Props) {
  const bar = useRef<HTMLIonSearchbarElement>(null);
  // Ionic names the field "search text" in every language.
  useEffect(() => {
    void bar.current?.getInputElement().then((input) => input.setAttribute('aria-label', label));
  }, [label]);
  return (
    <IonSearchbar
      ref={bar}
      placeholder={label}
      value={value}
      showClearButton="never"
      enterkeyhint="search"
      onIonInput={({ detail }) => onText(detail.value ?? '')}
    />
  );
}
