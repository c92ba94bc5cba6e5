export {
  findCategory,
  findGuide,
  findPhrase,
  getGuideBodyText,
  getPhrase,
  listCategories,
  listEmergencyNumbers,
  listSignGroups,
} from './kit';
export { listBoardingQuestions } from './ridePhrases';
export { searchKit } from './searchKit';
export { listSeatRequests } from './seatRequests';
export { fillStationSlot } from './stationSlot';
