import { photoFields, questionsOf } from '../../../domain/forms/answers';
import { countWords } from '../ui/words';

/** "2 photos, 3 questions" */
export const describeForm = (form) =>
  Object.entries({ photo: photoFields(form), question: questionsOf(form) })
    .flatMap(([noun, { length }]) => (length > 0 ? countWords(length, noun) : []))
    .join(', ');
