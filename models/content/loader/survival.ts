import answerFile from '@/assets/content/survival/answers.json';
import categoryFiles from '@/assets/content/survival/categories';
import languageRequestFiles from '@/assets/content/survival/languageRequests';
import numberFile from '@/assets/content/survival/numbers.json';
import responseFile from '@/assets/content/survival/responses.json';
import englishEmergencies from '@/assets/content/survival/search/en/emergencies.json';
import englishKeywords from '@/assets/content/survival/search/en/keywords.json';
import englishVocabulary from '@/assets/content/survival/search/en/words.json';
import signFile from '@/assets/content/survival/signs.json';
import type {
  AnswerRecord,
  CategoryRecord,
  EmergencyNumber,
  LanguageRequestsRecord,
  SignGroup,
} from '@/models/content/schemas/survival';
import type { PhraseTemplate } from '@/utils/phraseSlots';

export const categoryRecords = categoryFiles as readonly CategoryRecord[];
export const languageRequestRecords = languageRequestFiles as readonly LanguageRequestsRecord[];
export const answerRecords: Record<string, AnswerRecord> = answerFile;
export const responseRecords: Record<string, PhraseTemplate> = responseFile;
export const signGroups: readonly SignGroup[] = signFile;
export const emergencyNumbers: readonly EmergencyNumber[] = numberFile;

export const englishSearchContent = {
  vocabulary: englishVocabulary,
  keywords: englishKeywords,
  emergencies: englishEmergencies,
};
