import { ChoiceRow } from '@/components';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/text/dates';
import type { PreviewProps } from '../useImportPreview';
import { Section } from './Section';

const ORDER_NAMES: Record<Schemas['DateOrder'], string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
};

export function DateOrderChoice({ preview, options, onChange }: PreviewProps) {
  const [current] = preview.date_readings;
  if (!current) {
    return null;
  }
  const readings = [...preview.date_readings].sort((first, second) =>
    first.order < second.order ? -1 : 1,
  );
  return (
    <Section title={`Which date is ${current.example_text}?`}>
      {readings.map(({ order, example_date }) => (
        <ChoiceRow
          key={order}
          title={formatDate(example_date, {
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          })}
          subtitle={ORDER_NAMES[order]}
          isChecked={order === current.order}
          onPress={() =>
            onChange({ layout: { ...options.layout, date_order: order } })
          }
        />
      ))}
    </Section>
  );
}
