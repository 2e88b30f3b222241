import { useState, type ReactElement } from 'react';

import { BIBLE_VERSION_NAMES, UNBUNDLED_VERSIONS } from '../../data/bibleVersions';
import { useBibleVersion } from '../../hooks/useScripture';
import { useShareText } from '../../hooks/useShareText';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { BIBLE_VERSIONS } from '../../models/BibleVersion';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { Sheet } from '../modals/Sheet';

interface VersionSheetProps {
  /** Offered for copying when a version isn't bundled. */
  reference: string;
  onClose(): void;
}

export function VersionSheet({ reference, onClose }: VersionSheetProps): ReactElement {
  const currentVersion = useBibleVersion();
  const { mutate: updateSettings } = useUpdateSettings();
  const { copyText } = useShareText();
  const [unbundledVersion, setUnbundledVersion] = useState<(typeof UNBUNDLED_VERSIONS)[number] | null>(null);

  if (unbundledVersion) {
    const { abbreviation, name } = unbundledVersion;
    return (
      <ConfirmSheet
        title={`The ${abbreviation} needs a connection`}
        message={`The ${name} isn’t included in Sheaf, so it has to be read online, in another app or on a website. Copy ${reference} to look it up there. You’re still reading the ${currentVersion}.`}
        confirmLabel="Copy the reference"
        cancelLabel="Not now"
        onConfirm={() => copyText(`${reference} ${abbreviation}`, `Copied “${reference} ${abbreviation}”`)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title="Bible version" onClose={onClose}>
      <ListGroup label="On this phone">
        {BIBLE_VERSIONS.map((version) => (
          <ListRow
            key={version}
            icon="book-open"
            title={BIBLE_VERSION_NAMES[version]}
            subtitle={`${version} · Works offline`}
            isSelected={version === currentVersion}
            onPress={() => {
              updateSettings({ bibleVersion: version });
              onClose();
            }}
          />
        ))}
      </ListGroup>
      <ListGroup label="Not included">
        {UNBUNDLED_VERSIONS.map((version) => (
          <ListRow
            key={version.abbreviation}
            icon="wifi"
            tone="neutral"
            title={version.name}
            subtitle={`${version.abbreviation} · Needs connection`}
            onPress={() => setUnbundledVersion(version)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
