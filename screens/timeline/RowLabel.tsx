import AppText from '../../components/AppText';

interface RowLabelProps {
  name: string;
  detail: string;
}

export default function RowLabel({ name, detail }: RowLabelProps) {
  return (
    <AppText variant="strong" className="px-4 pb-1">
      {name}{' '}
      <AppText variant="small" tone="muted">
        {detail}
      </AppText>
    </AppText>
  );
}
