export {AnnouncedCaption} from './announcedCaption';
export {AppButton, IconButton} from './buttons';
export {Banner} from './banner';
export {AccentBar, Card, CardHeading} from './card';
export {ChoiceChips, type Choice} from './choiceChips';
export {ConfirmDialog} from './confirmDialog';
export {EmptyState, LoadingState} from './emptyState';
export {ErrorBoundary} from './errorBoundary';
export {Icon} from './icon';
export {ListGroup, ListRow, RadioRow} from './listRow';
export {BuzzerInput} from './outputs/buzzerInput';
export {LcdInput} from './outputs/lcdInput';
export {RgbInput} from './outputs/rgbInput';
export {ServoInput} from './outputs/servoInput';
export {PartIcon} from './partIcon';
export {ScreenFrame, ScrollColumn, useColumnStyle} from './screenFrame';
export {BackButton, ScreenHeader} from './screenHeader';
export {Sheet} from './sheet';
export {SparklineCanvas, SparklineTrace} from './sparkline';
export {StatusLabel} from './statusLabel';
export {TextField} from './textField';
export {Toggle} from './toggle';
export {
  BodyText,
  CaptionText,
  CardTitle,
  FigureText,
  SectionLabel,
  TitleText,
  type TextTone,
} from './typography';
export {useTwoColumns} from './useTwoColumns';
export {ColumnPair, WideScrollColumn} from './wideLayout';
