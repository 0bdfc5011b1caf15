import Columns3 from 'lucide-react-native/icons/columns-3';
import Users from 'lucide-react-native/icons/users';
import { CurrencyRow, Icon, ListRow, OptionRow, RowCard } from '@/components';
import { SpaceRow } from '@/components/money/SpaceRow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import type { ImportOptions } from '@/redux/imports/imports';
import { selectSharedSpaces } from '@/redux/money/spaces';
import type { PreviewProps } from '../useImportPreview';
import { ColumnsSheet, type StatementProps } from './ColumnsSheet';

/** Members, categories and rates belong to one space. */
const CLEARED_SPACE_OPTIONS: ImportOptions = {
  space_id: null,
  new_space_name: null,
  people: null,
  category_ids: {},
  rates: {},
};

export function ImportSettings(props: PreviewProps) {
  const { preview, options, onChange } = props;
  const { statement, splitwise, target_id } = preview;
  const sharedSpaces = useAppSelector(selectSharedSpaces);
  const isShared = sharedSpaces.some(space => space.id === target_id);
  const changeSpace = (changes: ImportOptions) =>
    onChange({ ...CLEARED_SPACE_OPTIONS, ...changes });

  return (
    <RowCard>
      {splitwise && (
        <OptionRow
          title="Space"
          leading={<Icon icon={Users} />}
          options={[
            ...sharedSpaces.map(({ id, name }) => ({ value: id, title: name })),
            {
              value: null,
              title: 'New space',
              subtitle: splitwise.new_space_name,
            },
          ]}
          value={target_id}
          onChange={spaceId =>
            changeSpace(
              spaceId
                ? { space_id: spaceId }
                : { new_space_name: splitwise.new_space_name },
            )
          }
        />
      )}
      {statement && target_id && (
        <SpaceRow
          subtitle={
            isShared ? 'Paid by you, with the space’s usual split' : undefined
          }
          value={target_id}
          onChange={spaceId => changeSpace({ space_id: spaceId })}
        />
      )}
      {statement?.assumed_currency && (
        <CurrencyRow
          title="Amounts are in"
          value={statement.assumed_currency}
          onChange={currency =>
            onChange({ layout: { ...options.layout, currency } })
          }
        />
      )}
      {statement && <ColumnsRow {...props} statement={statement} />}
    </RowCard>
  );
}

function ColumnsRow(props: StatementProps) {
  const sheet = useDisclosure();
  const origin = props.statement.is_remembered
    ? 'As last time'
    : 'Found in the file';
  return (
    <>
      <ListRow
        title="Columns"
        leading={<Icon icon={Columns3} />}
        value={props.options.layout?.roles ? 'Chosen by you' : origin}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ColumnsSheet {...props} onClose={sheet.close} />}
    </>
  );
}
