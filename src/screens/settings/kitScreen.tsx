import type {ReactNode} from 'react';
import {ScreenFrame, ScreenHeader, WideScrollColumn} from 'components';
import {useAppSelector} from 'hooks';
import {NoKitState, ReconnectingBanner} from 'screens/shared/connectionStates';
import {selectHasKit} from 'store/connectionSlice';

type Props = {title: string; noKitMessage: string; children: ReactNode};

/** The frame of a set-up screen whose content needs a kit. */
export function KitScreen({title, noKitMessage, children}: Props) {
  const hasKit = useAppSelector(selectHasKit);
  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <WideScrollColumn>
        <ReconnectingBanner />
        {hasKit ? children : <NoKitState message={noKitMessage} />}
      </WideScrollColumn>
    </ScreenFrame>
  );
}
