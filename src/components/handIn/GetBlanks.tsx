import { cloudDownloadOutline, folderOpenOutline } from 'ionicons/icons';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { FilePicker } from '../../ui/FilePicker';
import { isPhone, platform } from '../../utils/device/platform';
import { useWording } from '../state/useWording';
import { BlankReceipts } from './BlankReceipts';
import { ConfirmBlank } from './ConfirmBlank';
import type { Blanks } from './useBlanks';

// Without a type, iOS first offers the camera and the photos. Android would hide a PDF that a messenger has renamed.
const acceptedType = platform === 'ios' ? 'application/pdf' : undefined;

export function GetBlanks({ blanks, offersDownload }: { blanks: Blanks; offersDownload: boolean }) {
  const { t } = useWording();
  const { fillable, lacking, downloadable, progress, toConfirm } = blanks;
  if (fillable.length === 0) return null;

  const isComplete = lacking.length === 0;
  const hosts = [...new Set(downloadable.map(({ url }) => new URL(url).host))];
  const [unverified] = progress ? [] : toConfirm;
  const ways = (
    <>
      {hosts.length > 0 && offersDownload && (
        <Button
          look={isComplete ? 'quiet' : 'secondary'}
          icon={cloudDownloadOutline}
          onClick={() => void blanks.download()}
        >
          {t(isComplete ? 'blanks.downloadAgain' : 'blanks.download')}
        </Button>
      )}
      {hosts.length > 0 && (
        <p className="muted small">
          {t('blanks.from', { host: hosts.join(', ') })} {isPhone && t('blanks.seesAddress')}
        </p>
      )}
      <FilePicker multiple accept={acceptedType} onFiles={(files) => void blanks.pick(files)}>
        {(open) => (
          <Button look={isComplete || hosts.length > 0 ? 'quiet' : 'secondary'} icon={folderOpenOutline} onClick={open}>
            {t('blanks.pick')}
          </Button>
        )}
      </FilePicker>
    </>
  );

  return (
    <Block title={t('blanks.title')}>
      <p>{t(isComplete ? 'blanks.allHere' : 'blanks.help')}</p>
      {!progress && ways}
      {unverified && <ConfirmBlank key={unverified.paperId} blank={unverified} blanks={blanks} />}
      <BlankReceipts receipts={blanks.receipts} isWorking={progress !== undefined} />
    </Block>
  );
}
