import {useAppTheme} from 'contexts';
import {CARDS, type CardId} from 'domain/cardPrefs';
import {Icon} from './icon';

type Props = {id: CardId; size?: number; isMuted?: boolean};

/** The icon of a sensor or an output, in its accent. */
export function PartIcon({id, size, isMuted = false}: Props) {
  const {accents, colors} = useAppTheme();
  const {icon, accent} = CARDS[id];
  const color = isMuted ? colors.outline : accents[accent];
  return <Icon name={icon} size={size} color={color} />;
}
