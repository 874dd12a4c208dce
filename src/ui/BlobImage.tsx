import { useCallback } from 'react';

export function BlobImage({ blob, alt = '' }: { blob: Blob; alt?: string }) {
  const show = useCallback(
    (image: HTMLImageElement) => {
      const address = (image.src = URL.createObjectURL(blob));
      return () => URL.revokeObjectURL(address);
    },
    [blob],
  );
  return <img ref={show} alt={alt} draggable={false} />;
}
