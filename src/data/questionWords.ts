function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** English function words, and the words with which a question refers to the journal itself. */
export const STOP_WORDS = createWordSet(
  `a about after again all also am an and any anyone anything are aren't around as at be because been before
   being between both but by can can't could did didn't do does doesn't doing don't down during each ever
   every everything for from get got had has have haven't having he her here him his how i i'd i'll i'm i've
   if in into is isn't it its just let like many may me might more most much must my myself no not of off ok
   okay on one or other our out over please really regarding shall she should since so some someone something
   such than that the their them then there these they thing things this those through to too until up upon
   us very was wasn't we we've were what when where whether which while who whom whose why will with would
   you your cant didnt doesnt dont havent im isnt ive stuff thats wasnt whats whens wheres whos
   book chapter deal entries entry feel feeling felt find handle handling happen happened happens hear heard
   help helps journal learn learned learning learnt lesson lessons mention mentioned message messages note
   noted notes passage preach preached preaching recently remember said say says sermon sermons show speak
   spoke take taking talk talked taught teach teaching tell told verse verses write written wrote`,
);

/** Words in most entries of a journal. They are keywords only in a question that has no other. */
export const WEAK_WORDS = createWordSet('god lord jesus christ bible');
