// Android's back button, through its stand-ins: a modal's request to close, and the navigator's listener.
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { user } from '@/tests/phoneUser';
import { company } from '@/tests/samples';

async function opensPaste() {
  await user.starts(company());
  await user.opensTab('Shareholders');
  await user.taps('Paste holders');
}

test('the field does not grow with the list', async () => {
  await opensPaste();
  expect(screen.getByLabelText('Your list')).toHaveStyle({ height: 120 });
});

if (Platform.OS === 'android') {
  test('the system’s back button closes what is open, keeps a mend, goes back a step, and asks before dropping the list', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    async function pressesBack() {
      const modal = screen.container.queryAll(({ props }) => props.onRequestClose).at(-1);
      const [, ofNavigator] = listen.mock.calls.findLast(([event]) => event === 'hardwareBackPress');
      await act(async () => (modal?.props.onRequestClose ?? ofNavigator)());
      await user.settle();
    }
    await opensPaste();
    await user.types('Your list', 'Name,Shares,Date\nAda,five,2020-01-01');
    await user.taps('Next');
    await user.tapsRow('Ada');
    await user.types('Shares', '5');
    await pressesBack();
    await user.seesRows(['Ada | Jan 1, 2020 | 5']);
    await pressesBack();
    await user.sees('What is in each column?');
    await pressesBack();
    await user.taps('Discard');
    await user.seesControl('Add shareholder');
  });
}
