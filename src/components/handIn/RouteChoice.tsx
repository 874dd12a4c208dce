import { mailOutline, openOutline } from 'ionicons/icons';
import { Fragment } from 'react';
import type { DeliveryRoute } from '../../interfaces/delivery';
import { sourceById } from '../../storage/bundledContent';
import { printWords } from '../../storage/printWords';
import { Button } from '../../ui/Button';
import { Option } from '../../ui/Option';
import '../../ui/preview.css';
import { isPhone } from '../../utils/device/platform';
import { mailFor, mailtoUrl, needsPrinter } from '../../utils/handIn/packages';
import type { Contents } from '../../utils/papers/printJob';
import { WithTerms } from '../language/WithTerms';
import { openLink } from '../links/leaveTheApp';
import { useWording } from '../state/useWording';
import type { Parcel } from './useParcel';

/** The office's portal, or else the finder that leads to it. */
export function PortalButton({
  contents: { delivery, interview },
  look,
}: {
  contents: Contents;
  look: 'primary' | 'quiet';
}) {
  const { t } = useWording();
  const { portalSourceId, finder } = delivery.office;
  const portal = portalSourceId && sourceById(interview.template.onlineSourceId ?? portalSourceId)?.url;
  const url = portal ?? finder?.url;
  return (
    url && (
      <Button look={look} icon={openOutline} onClick={() => void openLink(url)}>
        {t(portal ? 'handInScreen.openOnline' : 'officeAddress.find')}
      </Button>
    )
  );
}

function Details({ parcel: { contents, job }, route }: { parcel: Parcel; route: DeliveryRoute }) {
  const { t } = useWording();
  const notes = contents.delivery.office.notes?.[route.id] ?? [];
  return (
    <div className="route-details stack tight" data-route-id={route.id}>
      <p>
        <WithTerms text={t(`routes.${route.id}.how`)} />
      </p>
      {needsPrinter(route) && (
        <p className="muted small">{t(job.letter ? 'sending.copyByHand' : 'sending.copyShop')}</p>
      )}
      {notes.map((note, index) => (
        <p key={note} className={index === 0 ? 'hint' : 'muted small'}>
          {t(`routeNotes.${note}`)}
        </p>
      ))}
      {route.online && <PortalButton contents={contents} look="quiet" />}
      {route.carries === 'mail' && !isPhone && (
        <Button look="quiet" icon={mailOutline} onClick={() => location.assign(mailtoUrl(mailFor(job, printWords)))}>
          {t('sending.writeMail')}
        </Button>
      )}
    </div>
  );
}

/** The routes to the office, safest first. The chosen one says what to do. */
export function RouteChoice({
  parcel,
  route,
  onPick,
}: {
  parcel: Parcel;
  route: DeliveryRoute;
  onPick: (id: string) => void;
}) {
  const { t } = useWording();
  const { routes, notes } = parcel.contents.delivery;
  return (
    <section className="stack tight">
      <h2 id="which-route">{t('sending.which')}</h2>
      {routes.length > 1 && <p className="muted small">{t('sending.safestFirst')}</p>}
      <div className="stack tight" role="group" aria-labelledby="which-route">
        {routes.map((one) => (
          <Fragment key={one.id}>
            <Option group="route" value={one.id} checked={one === route} onCheck={() => onPick(one.id)}>
              {t(`routes.${one.id}.name`)}
              {!needsPrinter(one) && <span className="route-tag done">{t('sending.noPrinter')}</span>}
            </Option>
            {one === route && <Details parcel={parcel} route={route} />}
          </Fragment>
        ))}
      </div>
      {notes.map((note) => (
        <p key={note} className="small">
          {t(`routeNotes.${note}`)}
        </p>
      ))}
    </section>
  );
}
