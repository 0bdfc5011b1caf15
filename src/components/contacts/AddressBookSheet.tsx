import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import BookLock from 'lucide-react-native/icons/book-lock';
import BookUser from 'lucide-react-native/icons/book-user';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  Banner,
  Button,
  ChoiceRow,
  EmptyState,
  SearchField,
  Sheet,
  Skeleton,
  Text,
} from '..';
import { formatAddress, isLandline } from '@/domain/addresses';
import { toggleItem } from '@/domain/collections';
import { listLikelyTimeZones } from '@/domain/phoneTimeZones';
import {
  listContactCandidates,
  removeRepeatedEmails,
  type ChosenCandidate,
  type ContactCandidate,
} from '@/forms/contactCandidates';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import type {
  AddressBookContents,
  AddressBookEntry,
} from '@/platform/addressBook';
import { contactSelectors } from '@/redux/contacts/contacts';
import { searchContacts } from '@/text/contacts';
import { formatCount, joinDetails } from '@/text/phrases';
import { GUTTER } from '@/theme';
import { TimeZoneQuestion } from './TimeZoneQuestion';

interface ChoiceProps<Candidate> {
  allowsSeveral?: boolean;
  onChoose(candidates: Candidate[]): void;
}

/** A chosen candidate. With several `timeZones`, the user is asked for one. */
interface Choice {
  candidate: ContactCandidate;
  timeZones: string[];
}

const needsTimeZone = ({ timeZones }: Choice) => timeZones.length > 1;

/** Lists the phone's contacts. It saves nothing itself. */
export function AddressBookSheet({
  allowsSeveral,
  onChoose,
  onClose,
}: ChoiceProps<ChosenCandidate> & { onClose(): void }) {
  const { addressBook, device } = useServices().platform;
  const [contents, setContents] = useState<AddressBookContents>();
  const [choices, setChoices] = useState<Choice[]>([]);
  const hasChosenRef = useRef(false);
  const loading = useRequest(async () =>
    setContents(await addressBook.readEntries()),
  );
  const loadEntries = useEffectEvent(loading.run);
  useEffect(() => {
    loadEntries();
  }, []);

  function openSettings(): void {
    onClose();
    addressBook.openPermissionSettings();
  }

  function chooseCandidates(candidates: ContactCandidate[]): void {
    updateChoices(
      removeRepeatedEmails(candidates).map(candidate => ({
        candidate,
        timeZones: candidate.savedContact
          ? [candidate.savedContact.time_zone]
          : listLikelyTimeZones(candidate.phone, device.getTimeZone()),
      })),
    );
  }

  function updateChoices(newChoices: Choice[]): void {
    if (newChoices.some(needsTimeZone)) {
      setChoices(newChoices);
      return;
    }
    // The rows can still be tapped during the closing animation.
    if (!hasChosenRef.current) {
      hasChosenRef.current = true;
      onClose();
      onChoose(
        newChoices.map(({ candidate, timeZones }) => ({
          ...candidate,
          timeZone: timeZones[0]!,
        })),
      );
    }
  }

  function renderContent() {
    if (loading.errorMessage) {
      return (
        <EmptyState
          icon={BookUser}
          title="Your contacts didn’t load"
          message="You can also type a name and number."
          action={{ label: 'Try again', onPress: loading.run }}
        />
      );
    }
    if (!contents) {
      return <Skeleton />;
    }
    if (contents.access === 'denied') {
      return (
        <EmptyState
          icon={BookLock}
          title="Belfry can’t see your contacts"
          message="Allow it in Settings, or type a name and number instead."
          action={{ label: 'Open Settings', onPress: openSettings }}
        />
      );
    }
    return (
      <>
        {contents.access === 'limited' && (
          <Banner
            tone="blue"
            icon={BookLock}
            title="Belfry sees only some contacts"
            message="Choose more in Settings."
            onPress={openSettings}
          />
        )}
        <CandidateList
          entries={contents.entries}
          allowsSeveral={allowsSeveral}
          onChoose={chooseCandidates}
        />
      </>
    );
  }

  const openChoice = choices.find(needsTimeZone);
  if (openChoice) {
    const { candidate, timeZones } = openChoice;
    return (
      <TimeZoneQuestion
        key={candidate.address}
        candidate={candidate}
        timeZones={[...timeZones, device.getTimeZone()]}
        onChoose={timeZone =>
          updateChoices(
            choices.map(choice =>
              choice === openChoice
                ? { candidate, timeZones: [timeZone] }
                : choice,
            ),
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isFullHeight
      title="Phone contacts"
      message="Only those you choose are saved."
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

function CandidateList({
  entries,
  allowsSeveral,
  onChoose,
}: ChoiceProps<ContactCandidate> & { entries: AddressBookEntry[] }) {
  const { region } = useServices().platform.device;
  const contacts = useAppSelector(contactSelectors.selectAll);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, GUTTER);
  const [query, setQuery] = useState('');
  const [addresses, setAddresses] = useState<string[]>([]);
  const candidates = useMemo(
    () => listContactCandidates(entries, contacts, region),
    [entries, contacts, region],
  );
  const matches = useMemo(
    () => searchContacts(candidates, query),
    [candidates, query],
  );

  function renderCandidate({ item }: { item: ContactCandidate }) {
    return (
      <ChoiceRow
        role={allowsSeveral ? 'checkbox' : 'radio'}
        title={item.name}
        subtitle={joinDetails(
          formatAddress(item.address),
          item.phone !== null && isLandline(item.phone) && 'Landline',
          item.savedContact && `Saved as ${item.savedContact.name}`,
        )}
        leading={<Avatar name={item.name} />}
        isChecked={addresses.includes(item.address)}
        onPress={() =>
          allowsSeveral
            ? setAddresses(toggleItem(addresses, item.address))
            : onChoose([item])
        }
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search phone contacts"
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={({ address }: ContactCandidate) => address}
        renderItem={renderCandidate}
        ListEmptyComponent={
          <Text color="muted">
            {query
              ? 'Nobody matches. Only people with a full phone number or an e-mail address are listed.'
              : 'Nobody here has a phone number or an e-mail address.'}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: allowsSeveral ? 0 : bottomInset,
        }}
      />
      {allowsSeveral && (
        <Button
          label={
            addresses.length > 0
              ? `Add ${formatCount(addresses.length, 'person', 'people')}`
              : 'Choose people to add'
          }
          disabled={addresses.length === 0}
          style={{ marginBottom: bottomInset }}
          onPress={() =>
            onChoose(
              candidates.filter(({ address }) => addresses.includes(address)),
            )
          }
        />
      )}
    </>
  );
}
