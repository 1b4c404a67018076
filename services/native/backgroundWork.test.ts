import {readFileSync} from 'node:fs';
import path from 'node:path';

import {AppRegistry} from 'react-native';

import {flushPromises} from '../../test/fakes/manualClock';

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const {backgroundWork} = require('./backgroundWork');
const [taskKey, provideTask] = registerTask.mock.calls[0];

async function startTask() {
  const onFinished = jest.fn();
  void provideTask()({}).then(onFinished);
  await flushPromises();
  return onFinished;
}

test('finishes the headless task at once without pending work', async () => {
  backgroundWork.setPending(false);

  expect(await startTask()).toHaveBeenCalled();
});

test('keeps the headless task running until no work is pending', async () => {
  backgroundWork.setPending(true);
  const onFinished = await startTask();
  expect(onFinished).not.toHaveBeenCalled();

  backgroundWork.setPending(false);
  await flushPromises();

  expect(onFinished).toHaveBeenCalled();
});

test('registers the task under the key that MainActivity starts', () => {
  const activityPath =
    '../../android/app/src/main/java/app/trenchlog/MainActivity.kt';

  expect(readFileSync(path.join(__dirname, activityPath), 'utf8')).toContain(
    `"${taskKey}"`,
  );
});
