// Whether a capture's file can be shown.
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { MediaRecord } from '../domain/records';

/** `hasFile` is true until the file proves to be missing, or `handleFileError` is called. */
export function useHasFile(record: MediaRecord) {
  const { media } = useServices();
  const [hasFile, setHasFile] = useState(true);

  useEffect(() => {
    void media.hasFile(record).then(isPresent => {
      if (!isPresent) setHasFile(false);
    });
  }, [media, record]);

  return { hasFile, handleFileError: () => setHasFile(false) };
}
