export {
  findCategory,
  findGuide,
  findPhrase,
  getPhrase,
  listCategories,
  listEmergencyNumbers,
  listFirstAidGuides,
  listGuides,
  listGuideTexts,
  listPhrases,
  listSignGroups,
} from './kit';
export { listBoardingQuestions } from './ridePhrases';
export { prepareKitSearch, searchKit } from './search/searchKit';
export { listSeatRequests } from './seatRequests';
export { fillStationSlot } from './stationSlot';
