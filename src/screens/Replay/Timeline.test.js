import { screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { renderComponent } from '../../../test/renderApp';
import { Timeline } from './Timeline';

test("divides the scrubber into 1,000 steps, not Android's default of 128", async () => {
  const span = { startT: 0, endT: 3600000 };

  await renderComponent(<Timeline span={span} corners={[]} timeMs={makeMutable(0)} />);

  expect(screen.getByLabelText('Position in the replay')).toHaveProp('step', 3600);
});
