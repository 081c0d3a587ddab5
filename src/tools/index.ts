export {clamp} from './math';
export {splitCharacters, truncateText} from './text';
