import { useState, type ReactElement, type ReactNode } from 'react';

import { CardSection } from './Card';
import { Row } from './Row';

/** A row of a card that opens to show workings or details. */
export function Fold({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <CardSection>{children}</CardSection>}
    </>
  );
}
