import { Children } from 'react';
import { RowGroup } from './RowGroup';
import { SectionHeader } from './SectionHeader';

/** A `RowGroup` under `title`. Without rows it renders nothing. */
export function RowSection({ title, children }) {
  if (Children.count(children) === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
