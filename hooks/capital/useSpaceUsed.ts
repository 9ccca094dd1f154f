import { useEffect, useState } from 'react';

import { useRegister } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { formatCount, LIMITS } from '@/services/rules';

const MEGABYTE = 1_000_000;

/** The space that the records take, in words, once it has passed half of the limit. */
export function useSpaceUsed(): string | undefined {
  const register = useRegister();
  const { marks } = useFigures();
  const [bytes, setBytes] = useState(0);
  // A damaged register has no size to show.
  useEffect(() => void register.spaceUsed().then(setBytes, () => undefined), [register]);

  if (bytes <= LIMITS.totalBytes / 2) return undefined;
  const [used, limit] = [bytes, LIMITS.totalBytes].map((size) =>
    formatCount(Math.ceil(size / MEGABYTE), marks),
  );
  return `${used} of ${limit} MB`;
}
