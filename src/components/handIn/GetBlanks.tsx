import { cloudDownloadOutline, folderOpenOutline } from 'ionicons/icons';
import { Block } from '../../ui/Block';
import { Button } from '../../ui/Button';
import { FilePicker } from '../../ui/FilePicker';
import { Notice } from '../../ui/Notice';
import { isPhone } from '../../utils/device/platform';
import { confirm } from '../shell/dialogs';
import { useWording } from '../state/useWording';
import type { Blanks, Receipt } from './useBlanks';
import { Working } from './Working';

function Receipts({ receipts }: { receipts: Receipt[] }) {
  const { t } = useWording();
  const recognised = receipts.flatMap(({ cause, paperId }) => (cause ? [] : (paperId ?? [])));
  // With no connection every download fails alike, and one message serves them all.
  const sourcesByProblem = new Map<string, string[]>();
  for (const { cause, paperId, edition, source } of receipts) {
    const problem = cause && t(`blanks.problems.${cause}`, { paper: paperId, edition });
    if (problem) sourcesByProblem.set(problem, [...(sourcesByProblem.get(problem) ?? []), source]);
  }
  return (
    <>
      <p role="status" className="done">
        {recognised.length > 0 && t('blanks.recognised', { paper: recognised.join(', ') })}
      </p>
      {[...sourcesByProblem].map(([problem, sources]) => (
        <Notice key={problem} tone="error" title={sources.join(', ')}>
          {problem}
        </Notice>
      ))}
    </>
  );
}

export function GetBlanks({ blanks }: { blanks: Blanks }) {
  const { t } = useWording();
  const { fillable, lacking, progress } = blanks;
  if (fillable.length === 0) return null;

  const isComplete = lacking.length === 0;
  const wanted = isComplete ? fillable : lacking;
  const hosts = [...new Set(wanted.flatMap(({ url }) => (url ? new URL(url).host : [])))];
  const canDownload = isPhone && hosts.length > 0;
  const downloadLabel = t(isComplete ? 'blanks.downloadAgain' : 'blanks.download');

  async function download() {
    const message = t('blanks.confirm', { host: hosts.join(', ') });
    if (await confirm({ title: downloadLabel, message, ok: t('blanks.confirmYes') })) await blanks.download(wanted);
  }

  return (
    <Block title={t('blanks.title')}>
      <p>{t(isComplete ? 'blanks.allHere' : 'blanks.help')}</p>
      {canDownload && (
        <Button
          look={isComplete ? 'quiet' : 'secondary'}
          icon={cloudDownloadOutline}
          disabled={Boolean(progress)}
          onClick={() => void download()}
        >
          {downloadLabel}
        </Button>
      )}
      {!isComplete && <p className={canDownload ? 'muted' : undefined}>{t('blanks.pickHelp')}</p>}
      <FilePicker multiple onFiles={(files) => void blanks.pick(files)}>
        {(open) => (
          <Button
            look={isComplete || canDownload ? 'quiet' : 'secondary'}
            icon={folderOpenOutline}
            disabled={Boolean(progress)}
            onClick={open}
          >
            {t('blanks.pick')}
          </Button>
        )}
      </FilePicker>
      {progress && <Working label={t('blanks.working', progress)} done={(progress.number - 1) / progress.total} />}
      <Receipts receipts={blanks.receipts} />
    </Block>
  );
}
