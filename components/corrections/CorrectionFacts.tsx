import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { FoldedText } from '@/components/base/FoldedText';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeCorrection } from '@/services/register';
import type { Correction } from '@/services/rules';

/** All that an item of the log says: what was changed, when and why. The actions come before the finer details. */
export function CorrectionFacts({ item, children }: { item: Correction; children: ReactNode }): ReactElement {
  const notation = useFigures();
  const { title, subject, lines, details } = describeCorrection(item, useRegisterState(), notation);
  return (
    <>
      <Surface>
        <AppText kind="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {subject && <AppText>{subject}</AppText>}
        {lines.map((line, index) => (
          <AppText key={index} kind="strong">
            {line}
          </AppText>
        ))}
        <Fact label="When" value={notation.moment(item.at)} />
        <FoldedText label="Reason" text={item.reason} />
      </Surface>
      {children}
      {details.length > 0 && (
        <Surface>
          {details.map(({ label, value, isText }) =>
            isText ? (
              <FoldedText key={label} label={label} text={value} />
            ) : (
              <Fact key={label} label={label} value={value} />
            ),
          )}
        </Surface>
      )}
    </>
  );
}
