// One chunk holds all of the kit's screens, which keeps the components that they share out of the start-up script.
export { CategoryScreen } from './CategoryScreen';
export { GuideScreen } from './GuideScreen';
export { KitScreen } from './KitScreen';
export { NumbersScreen } from './NumbersScreen';
export { PhraseScreen } from './PhraseScreen';
export { ResponseChoices } from './ResponseChoices';
export { SignsScreen } from './SignsScreen';
