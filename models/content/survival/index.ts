export {
  findCategory,
  findGuide,
  findPhrase,
  getAnswers,
  getPhrase,
  listCategories,
  listEmergencyNumbers,
  listFirstAidGuides,
  listGuideTexts,
  listSignGroups,
} from './kit';
export { prepareKitSearch, searchKit } from './search/searchKit';
