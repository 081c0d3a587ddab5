import {useAppSelector, useElapsedMs} from 'hooks';
import {selectStaleSince} from 'store/readingsSlice';
import {strings} from 'strings';

function ElapsedAge({since}: {since: number}) {
  return strings.describeAge(useElapsedMs(since));
}

/** The age of the latest readings, for use inside a text element. It needs no timer while they are fresh. */
export function ReadingAge({freshText}: {freshText: string}) {
  const staleSince = useAppSelector(selectStaleSince);
  return staleSince === null ? freshText : <ElapsedAge since={staleSince} />;
}
