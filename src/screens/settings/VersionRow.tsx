import { useState, type ReactElement } from 'react';

import { VersionSheet } from '../../components/bible/VersionSheet';
import { ListRow } from '../../components/ListRow';
import { BIBLE_VERSION_NAMES } from '../../data/bibleVersions';
import { formatChapter } from '../../domain/references/formatReferences';
import { useBibleVersion } from '../../hooks/useScripture';
import { useReaderStore } from '../../stores/readerStore';

export function VersionRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const version = useBibleVersion();
  const position = useReaderStore((state) => state.position);
  return (
    <>
      <ListRow
        icon="book-open"
        title="Bible version"
        subtitle={BIBLE_VERSION_NAMES[version]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VersionSheet reference={formatChapter(position)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
