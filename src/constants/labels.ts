/** The name of `Note.lessonText`, on screen and in shared notes. */
export const LESSON_LABEL = 'What I’m taking away';
