/** Strong's marks the stressed syllable with an apostrophe: `ag-ah'-pay` becomes `ag-AH-pay`. */
export function formatPronunciation(pronunciation: string): string {
  return pronunciation.replace(/([a-z]+)'([a-z]*)/gi, (_, head: string, tail: string) =>
    (head + tail).toUpperCase(),
  );
}
