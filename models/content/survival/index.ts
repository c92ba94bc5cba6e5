export {
  findCategory,
  findGuide,
  findPhrase,
  getAnswers,
  getPhrase,
  listCategories,
  listEmergencyNumbers,
  listFirstAidGuides,
  listGuides,
  listGuideTexts,
  listPhrases,
  listSignGroups,
} from './kit';
export { prepareKitSearch, searchKit } from './search/searchKit';
