import {SCENES} from '../screenshots/sceneList';
import {findAccessibilityViolations} from './accessibility';
import {startSession} from './sessions';

// `npm run screenshots` runs the same check on every scene in both themes.
test.each(SCENES.filter(({isMain}) => isMain))(
  '$name has no serious axe-core violation and no small touch target',
  async ({arrange, query}) => {
    const session = await startSession({query, reducedMotion: 'reduce'});

    await arrange(session);

    expect(await findAccessibilityViolations(session.page)).toEqual([]);
    expect(session.errors).toEqual([]);
  },
);
