import { screen, type UserEventInstance } from '@testing-library/react-native';
import { pressHardwareBack, setPlatform } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

async function pressButtons(user: UserEventInstance, labels: string[]): Promise<void> {
  for (const label of labels) {
    await user.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
  }
}

async function renderHelper(answers: string[]) {
  const { user } = await renderApp({ signedInAs: 'guest' });
  await pressButtons(user, ['What am I looking at', ...answers]);
  return user;
}

function getCandidateNames(): string[] {
  return screen
    .getAllByRole('button', { name: /^[^.]+\. / })
    .map(card => card.props.accessibilityLabel.split('.')[0]);
}

describe('IdentifyScreen', () => {
  it('lists the candidates after four answers', async () => {
    await renderHelper(['A cloud', 'High', 'Wisp', 'Hair-like']);

    expect(getCandidateNames()).toEqual(['Cirrus', 'Uncinus', 'Fibratus', 'Cirrostratus']);
  });

  it('shows the 5 best matches after "Not sure"', async () => {
    await renderHelper(['A cloud', 'Low', 'Heap', 'Not sure']);

    expect(getCandidateNames()).toHaveLength(5);
  });

  it('adds matches with "More"', async () => {
    await renderHelper(['A cloud', 'Low', 'Heap', 'Not sure', 'More']);

    expect(getCandidateNames()).toHaveLength(10);
  });

  it('returns to the previous question with Back', async () => {
    await renderHelper(['A cloud', 'Low', 'Back']);

    expect(screen.getByText('How high is it?')).toBeOnTheScreen();
  });

  it('returns to the previous question with Android Back', async () => {
    setPlatform('android');
    await renderHelper(['A cloud', 'Low']);

    await pressHardwareBack();

    expect(screen.getByText('How high is it?')).toBeOnTheScreen();
  });

  it('opens the searchable list with "I know what it is"', async () => {
    const user = await renderHelper(['I know what it is']);

    await user.paste(screen.getByLabelText('Search by name or look'), 'mammatus');

    expect(getCandidateNames()).toEqual(['Mamma']);
  });

  it("opens a candidate's guide entry", async () => {
    await renderHelper(['An optical effect', 'Opposite it', 'An arc', 'Fogbow']);

    expect(screen.getByText(/^White rainbow/)).toBeOnTheScreen();
  });
});
