import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useRegister } from '@/contexts/RegisterContext';
import { LIMITS } from '@/services/rules';

const MEGABYTE = 1_000_000;

/** The space that the records take, once it has passed half of the limit. */
export function SpaceUsed(): ReactElement | null {
  const register = useRegister();
  const [bytes, setBytes] = useState(0);
  useEffect(() => void register.spaceUsed().then(setBytes, () => undefined), [register]);
  if (bytes <= LIMITS.totalBytes / 2) return null;
  return (
    <Surface>
      <Fact
        label="Space used"
        value={`${Math.ceil(bytes / MEGABYTE)} of ${LIMITS.totalBytes / MEGABYTE} MB`}
      />
      <AppText kind="small" muted>
        At the limit nothing more can be added. Deleting old dividends frees the most.
      </AppText>
    </Surface>
  );
}
