import { CORE_SCREENS } from './coreScreens';
import { LEARN_SCREENS } from './learnScreens';
import { ME_SCREENS } from './meScreens';
import { SYNC_SCREENS } from './syncScreens';

/**
 * Every screen and state, as `{ name, options, open }`. `options` are the preview's URL options, and the optional
 * `open(app)` leads from the first screen to this one.
 */
export const SCREENS = [...CORE_SCREENS, ...LEARN_SCREENS, ...ME_SCREENS, ...SYNC_SCREENS];
