export interface StarterPlanDay {
  title: string;
  passages: string;
  introduction: string;
}

export const STARTER_PLAN_DAYS: readonly StarterPlanDay[] = [
  {
    title: 'The God who comes looking',
    passages: 'Luke 15',
    introduction:
      'Start with three short stories Jesus told about what God is like when something he loves is lost.',
  },
  {
    title: 'In the beginning',
    passages: 'Genesis 1',
    introduction: 'Now turn to the first page, where the world is spoken into being and called good.',
  },
  {
    title: 'What went wrong',
    passages: 'Genesis 3',
    introduction: 'Trust breaks in a garden, and God’s first response is to ask, “Where are you?”',
  },
  {
    title: 'A promise to one family',
    passages: 'Genesis 12:1-9; Genesis 15:1-6',
    introduction: 'The rescue begins with a childless old man and a blessing meant for every nation.',
  },
  {
    title: 'God gives his name',
    passages: 'Exodus 3',
    introduction: 'Centuries later Abraham’s family is enslaved in Egypt, and God has heard them crying.',
  },
  {
    title: 'A way through the sea',
    passages: 'Exodus 14',
    introduction: 'The escape from Egypt is the story that the rest of the Bible keeps retelling.',
  },
  {
    title: 'How free people live',
    passages: 'Exodus 20:1-17; Deuteronomy 6:4-9',
    introduction: 'The commandments come after the rescue, as a way to love God and one another.',
  },
  {
    title: 'The shepherd king',
    passages: '1 Samuel 16:1-13; Psalm 23',
    introduction: 'Meet David, the overlooked youngest son, and then read his best-loved song.',
  },
  {
    title: 'When we fail',
    passages: 'Psalm 51; Psalm 103',
    introduction:
      'The Psalms are the Bible’s prayer book; here is one for saying sorry and one for being forgiven.',
  },
  {
    title: 'Comfort far from home',
    passages: 'Isaiah 40',
    introduction: 'The kingdom has fallen, and a prophet tells a tired people that God has not.',
  },
  {
    title: 'Someone is coming',
    passages: 'Isaiah 53; Jeremiah 31:31-34',
    introduction: 'Two prophets look ahead to a suffering servant and a new covenant.',
  },
  {
    title: 'Born in Bethlehem',
    passages: 'Luke 2',
    introduction: 'After the long wait, the news goes first to shepherds on the night shift.',
  },
  {
    title: 'The Word made flesh',
    passages: 'John 1:1-18',
    introduction: 'John tells the same arrival from further back, with echoes of the Bible’s first page.',
  },
  {
    title: 'Follow me',
    passages: 'Mark 1',
    introduction: 'Mark hurries you through Jesus’ first days of calling, teaching and healing.',
  },
  {
    title: 'The Sermon on the Mount',
    passages: 'Matthew 5',
    introduction: 'Jesus describes a way of life in which the meek and the merciful come first.',
  },
  {
    title: 'How to pray, and not to worry',
    passages: 'Matthew 6',
    introduction: 'The sermon goes on, with a prayer that you can make your own today.',
  },
  {
    title: 'Who is my neighbor?',
    passages: 'Luke 10:25-42',
    introduction: 'A roadside rescue and a busy kitchen show what love does and where it starts.',
  },
  {
    title: 'Who is this?',
    passages: 'Mark 4:35-41; Mark 5',
    introduction: 'Watch Jesus meet a storm, a tormented man, a sick woman and a grieving father.',
  },
  {
    title: 'Two conversations',
    passages: 'John 3:1-21; John 4:1-30',
    introduction: 'A respected teacher comes by night and an outsider at noon, and Jesus has time for both.',
  },
  {
    title: 'At a friend’s grave',
    passages: 'John 11:1-44',
    introduction: 'Jesus weeps with two sisters before he shows them who he is.',
  },
  {
    title: 'The last evening',
    passages: 'John 13:1-17; John 14',
    introduction: 'With hours left, Jesus washes his friends’ feet and tells them not to be afraid.',
  },
  {
    title: 'The cross',
    passages: 'Luke 22:39-71; Luke 23',
    introduction: 'Read slowly today: this is the center of the whole story.',
  },
  {
    title: 'He is risen',
    passages: 'Luke 24',
    introduction: 'An empty tomb, a stranger on the road, and a meal where everything becomes clear.',
  },
  {
    title: 'The church begins',
    passages: 'Acts 2',
    introduction: 'The Holy Spirit comes, and frightened disciples become a generous community.',
  },
  {
    title: 'An enemy turned around',
    passages: 'Acts 9:1-22',
    introduction:
      'The man hunting Christians meets Jesus; you will know him as Paul, whose letters come next.',
  },
  {
    title: 'Saved by grace',
    passages: 'Ephesians 2',
    introduction: 'Paul explains that life with God is a gift, and that it makes strangers into family.',
  },
  {
    title: 'Nothing can separate us',
    passages: 'Romans 8',
    introduction: 'The chapter opens with no condemnation and closes with a love that will not let go.',
  },
  {
    title: 'The way of love',
    passages: 'Romans 12; 1 Corinthians 13',
    introduction: 'Here is what faith looks like on an ordinary day, among ordinary people.',
  },
  {
    title: 'Peace in every circumstance',
    passages: 'Philippians 4',
    introduction: 'From a prison cell, Paul writes about joy, prayer and having enough.',
  },
  {
    title: 'All things new',
    passages: 'Revelation 21:1-7; Revelation 22:1-5',
    introduction: 'The story that began in a garden ends in a city, with God at home among his people.',
  },
];
