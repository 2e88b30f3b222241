import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../hooks/useServices';

const TEXT_CREDITS = [
  { title: 'King James Version', subtitle: 'Public domain, from eBible.org' },
  { title: 'World English Bible', subtitle: 'Public domain, from eBible.org' },
  { title: 'Strong’s Hebrew and Greek dictionaries', subtitle: 'James Strong, 1890. Public domain' },
  { title: 'Webster’s Unabridged Dictionary', subtitle: '1913. Public domain, from Project Gutenberg' },
  { title: 'Nave’s Topical Bible', subtitle: 'Orville J. Nave. Public domain, from CrossWire' },
  {
    title: 'Daily thoughts and the starter plan',
    subtitle: 'Written for Sheaf by an AI model, as are some dictionary corrections',
  },
];

const FONT_CREDITS = [
  { title: 'Poppins', subtitle: 'Indian Type Foundry. SIL Open Font License' },
  { title: 'Literata', subtitle: 'TypeTogether. SIL Open Font License' },
  { title: 'Noto Serif Hebrew', subtitle: 'The Noto Project. SIL Open Font License' },
  { title: 'Feather icons', subtitle: 'Cole Bemis. MIT License' },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollContent>
        <EmptyState title="Sheaf" message={`Sermon Notes & Prayer Journal\nVersion ${appVersion}`} />
        <ListGroup label="What leaves your phone">
          <ListRow
            icon="smartphone"
            title="Your journal stays here"
            subtitle="No account, ads or tracking. Notes and prayers are kept out of iCloud and Google backups too."
          />
          <ListRow
            icon="users"
            title="Groups, if you join one"
            subtitle="The plan, your progress, your display name and your posts go to the group, with a random ID."
          />
          <ListRow
            icon="share"
            title="What you share or save"
            subtitle="Backups, PDFs and text go only where you send them."
          />
          <ListRow
            icon="gift"
            title="A tip"
            subtitle="Your app store handles the payment. Sheaf never sees your details."
          />
        </ListGroup>
        <ListGroup label="Texts">
          {TEXT_CREDITS.map((credit) => (
            <ListRow key={credit.title} icon="book" tone="neutral" {...credit} />
          ))}
        </ListGroup>
        <ListGroup label="Fonts and icons">
          {FONT_CREDITS.map((credit) => (
            <ListRow key={credit.title} icon="type" tone="neutral" {...credit} />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
