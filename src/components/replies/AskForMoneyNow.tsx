import { walletOutline } from 'ionicons/icons';
import { v4 as uuid } from 'uuid';
import type { FormTemplate } from '../../interfaces/template';
import { lettersFile } from '../../storage/letterDrafts';
import { Button } from '../../ui/Button';
import { givenAnswers, senderAnswers } from '../../utils/letters/startingAnswers';
import type { Contents } from '../../utils/papers/printJob';
import { applicantName } from '../../utils/text/wording';
import { useNewDraft } from '../drafts/useNewDraft';
import { useHouseholdOf } from '../household/useHouseholdOf';
import { useTemplate } from '../state/useTemplate';
import { useWording } from '../state/useWording';

function Offer({ template, contents }: { template: FormTemplate; contents: Contents }) {
  const { t } = useWording();
  const { start } = useNewDraft(template);
  const household = useHouseholdOf(applicantName(contents.interview));
  const { interview, delivery } = contents;

  function begin(): void {
    const given = givenAnswers(template, lettersFile, { office: delivery.office.id, date: interview.today });
    void start([...senderAnswers(interview, template), ...given], {
      householdId: household?.id,
      letterId: uuid(),
    });
  }

  return (
    <div className="stack tight">
      <p>{t('replies.shortLetterFirst')}</p>
      <Button icon={walletOutline} onClick={begin}>
        {t('replies.noMoney')}
      </Button>
    </div>
  );
}

function Loaded({ letterId, contents }: { letterId: string; contents: Contents }) {
  const template = useTemplate(letterId);
  return template && <Offer {...{ template, contents }} />;
}

/** Leads from a form's short letter to the request for quick money, with what was typed for it. */
export function AskForMoneyNow({ formId, contents }: { formId: string; contents: Contents }) {
  const [letterId] = Object.entries(lettersFile.noMoney.letters).find(([, forms]) => forms.includes(formId)) ?? [];
  return letterId && <Loaded {...{ letterId, contents }} />;
}
