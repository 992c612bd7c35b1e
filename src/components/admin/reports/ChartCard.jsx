import { Card, SectionHeader } from '../../ui';

export function ChartCard({ title, children }) {
  return (
    <Card role="group" aria-label={title} style={{ flexGrow: 1 }}>
      <SectionHeader title={title} />
      {children}
    </Card>
  );
}
