import { useRef, type ReactNode } from 'react';

interface Props {
  multiple?: boolean;
  accept?: string;
  /** Opens the camera, where the device has one. */
  capture?: 'environment';
  onFiles: (files: File[]) => void;
  /** The control that opens the picker. */
  children: (open: () => void) => ReactNode;
}

/** Without `accept` it takes any type, since a download or a messenger may have changed a file's name. */
export function FilePicker({ multiple, accept, capture, onFiles, children }: Props) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      {children(() => input.current?.click())}
      <input
        ref={input}
        type="file"
        multiple={multiple}
        accept={accept}
        capture={capture}
        hidden
        onChange={({ target }) => {
          onFiles([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </>
  );
}
