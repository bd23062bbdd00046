import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../music/sheet';
import { useSession } from '../../sync/session/useSession';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import type { Harmoniser } from './useHarmonise';

interface HarmoniseSheetProps {
  sheet: Sheet;
  harmoniser: Harmoniser;
}

export function HarmoniseSheet({
  sheet,
  harmoniser,
}: HarmoniseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const confirmLabel = t(
    harmoniser.error ? 'common.retry' : 'sheet.harmonise.confirm',
  );
  return (
    <BottomSheet
      isVisible={harmoniser.isOpen}
      title={t('sheet.harmonise.title')}
      message={t('sheet.harmonise.message')}
      onClose={harmoniser.close}
      footer={
        <Button
          label={isSignedIn ? confirmLabel : t('sheet.harmonise.signIn')}
          isBusy={harmoniser.isBusy}
          onPress={harmoniser.confirm}
        />
      }
    >
      {harmoniser.error && <Banner isError message={harmoniser.error} />}
      {harmoniser.isTrial && (
        <Banner icon={Sparkles} message={t('sheet.harmonise.trial')} />
      )}
      {sheet.readOnly && <Banner message={t('sheet.harmonise.makesCopy')} />}
      {!sheet.readOnly && sheet.parts.length > 1 && (
        <Banner message={t('sheet.harmonise.replacesParts')} />
      )}
    </BottomSheet>
  );
}
