import {Card, ColumnPair, ListGroup, ListRow, SectionLabel} from 'components';
import {useAppTheme} from 'contexts';
import type {KitSetup} from 'domain/setupCopy';
import {AddressForm} from 'screens/shared/addressForm/addressForm';
import {strings} from 'strings';
import {createSkippedStatus} from './itemStatus';
import {KitPair} from './kitPair';
import {SetupList} from './setupList';

export type VisitedKit = {name: string; address: string; isComplete: boolean};

/** The kits of a class are usually on one subnet, so only the last number is left to type. */
function getSubnetPrefix(address: string): string {
  return address.match(/^(\d+\.){3}/)?.[0] ?? '';
}

function VisitedKitList({kits}: {kits: VisitedKit[]}) {
  const {colors} = useAppTheme();
  const {history, kitComplete, kitIncomplete} = strings.copySetup;
  return (
    <>
      <SectionLabel>{history}</SectionLabel>
      <ListGroup>
        {kits.map(({name, address, isComplete}) => (
          <ListRow
            key={`${address}/${name}`}
            testID="visited-kit-row"
            icon={isComplete ? 'check-circle' : 'alert-circle'}
            iconColor={isComplete ? colors.success : colors.danger}
            title={name}
            subtitle={`${isComplete ? kitComplete : kitIncomplete} · ${address}`}
          />
        ))}
      </ListGroup>
    </>
  );
}

type Props = {source: KitSetup; visitedKits: VisitedKit[]; onConnected(): void};

export function AddressStep({source, visitedKits, onConnected}: Props) {
  const {skipReasons} = strings.copySetup;
  const statuses = [
    ...source.entries.map(({rule}) =>
      rule ? undefined : createSkippedStatus(skipReasons.unsupported),
    ),
    source.mapping
      ? undefined
      : createSkippedStatus(skipReasons.sourceUnreadable),
  ];
  return (
    <ColumnPair
      first={
        <>
          <Card>
            <KitPair source={source} />
            <AddressForm
              initialText={getSubnetPrefix(source.address)}
              initialHint={strings.copySetup.nextAddressHint}
              autoFocus={visitedKits.length > 0}
              onConnected={onConnected}
            />
          </Card>
          {visitedKits.length > 0 && <VisitedKitList kits={visitedKits} />}
        </>
      }
      second={<SetupList setup={source} statuses={statuses} />}
    />
  );
}
