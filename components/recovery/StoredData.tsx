import { useEffect, useState, type ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Fact } from '@/components/base/Fact';
import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useConfirmedWrite } from '@/hooks/recovery/useConfirmedWrite';
import { LIMITS } from '@/services/rules';

const MEGABYTE = 1_000_000;

const QUESTION = {
  title: 'Erase the damaged data?',
  text: 'The register does not use it. After this, nothing can be recovered from it.',
  yes: 'Erase',
};

/** What the phone stores: the space used once it has passed half of the limit, and any damaged data. */
export function StoredData(): ReactElement {
  const register = useRegister();
  const { gaps } = useRegisterState();
  const write = useConfirmedWrite();
  const [bytes, setBytes] = useState(0);
  const [hasDamaged, setHasDamaged] = useState(false);
  useEffect(() => {
    void register.spaceUsed().then(setBytes, () => undefined);
    void register.hasSetAside().then(setHasDamaged, () => undefined);
  }, [register]);
  const space = `${Math.ceil(bytes / MEGABYTE)} of ${LIMITS.totalBytes / MEGABYTE} MB`;
  const erase = (): Promise<void> => write(QUESTION, register.eraseSetAside, () => setHasDamaged(false));

  return (
    <>
      {bytes > LIMITS.totalBytes / 2 && (
        <Surface>
          <Fact label="Space used" value={space} note="Deleting old dividends frees the most." />
        </Surface>
      )}
      {hasDamaged && (
        <Surface>
          <Caption>
            Damaged data is kept on this phone. It may hold the details of shareholders, also of deleted ones.
            You can erase it once the warning about lost records is cleared.
          </Caption>
          <Button look="danger" label="Erase the damaged data" disabled={gaps.length > 0} onPress={erase} />
        </Surface>
      )}
    </>
  );
}
