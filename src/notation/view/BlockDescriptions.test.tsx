import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { buildScore } from '../../music/testing/buildScore';
import { engraveScore, PHONE_PAGE_WIDTH } from '../testing/engrave';
import { BlockDescriptions } from './BlockDescriptions';

test('a screen reader’s double tap on a part presses its first note', () => {
  const score = buildScore({ S: 'G4 A4', A: 'E4 F4' });
  const onActivateNote = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <BlockDescriptions
        block={engraveScore(score)[0]}
        top={0}
        scale={1}
        pageWidth={PHONE_PAGE_WIDTH}
        onActivateNote={onActivateNote}
      />
    </I18nextProvider>,
  );

  fireEvent(screen.getByLabelText(/^Alto/), 'accessibilityAction');

  expect(onActivateNote).toHaveBeenCalledWith(
    expect.objectContaining({ partName: 'A', note: score.parts[1].notes[0] }),
  );
});
