import { refreshOutline } from 'ionicons/icons';
import { useEffect, useState } from 'react';
import german from '../storage/content/text/de/app/start.json';
import english from '../storage/content/text/en/app/start.json';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Shell } from '../ui/Shell';
import { canReload } from '../utils/device/webApp';

/** Shown when the user's language did not load at start. Its few words are part of the script. */
export function NoTextsPage() {
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (tries > 0) void canReload().then((can) => can && location.reload());
    const retry = () => setTries(tries + 1);
    window.addEventListener('online', retry);
    return () => window.removeEventListener('online', retry);
  }, [tries]);

  const retry = (
    <Button look="primary" icon={refreshOutline} onClick={() => setTries(tries + 1)}>
      {german.start.retry} · <span lang="en">{english.start.retry}</span>
    </Button>
  );
  return (
    <Shell>
      <Page actions={retry}>
        <h1 tabIndex={-1}>{german.start.failed}</h1>
        <p lang="en">{english.start.failed}</p>
      </Page>
    </Shell>
  );
}
