import type { Translate } from '../../interfaces/ports';
import { userData } from '../../storage/appData';
import { lettersFile } from '../../storage/letterDrafts';
import { offices } from '../../storage/printWords';
import { joined } from '../../utils/text/direction';
import { uniqueTitle } from '../../utils/text/draftTitle';
import { formatDate, today } from '../../utils/text/format';
import { formTitle } from '../state/useTemplate';

export const officeLabel = (t: Translate, office: string): string =>
  t(`questions.${lettersFile.officeIn}.options.${office}`);

/** The notices of one change differ only by their office. */
export const noticeTitle = (t: Translate, templateId: string, office: string): string =>
  uniqueTitle(
    joined(t, [offices.offices[office]?.name ?? office, `${formTitle(t, templateId)} ${formatDate(today())}`], ': '),
    userData.state.getState().drafts.map(({ title }) => title),
  );
