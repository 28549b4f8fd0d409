export const ME_ROUTES = {
  Weight: () => require('../../screens/weight/WeightScreen').WeightScreen,
  WeightForm: () => require('../../screens/weight/WeightFormScreen').WeightFormScreen,
  Movements: () => require('../../screens/movements/MovementsScreen').MovementsScreen,
  MovementSession: () => require('../../screens/movements/MovementSessionScreen').MovementSessionScreen,
  Voices: () => require('../../screens/voices/VoicesScreen').VoicesScreen,
  RecordingForm: () => require('../../screens/voices/RecordingFormScreen').RecordingFormScreen,
  Stories: () => require('../../screens/stories/StoriesScreen').StoriesScreen,
  Story: () => require('../../screens/stories/StoryScreen').StoryScreen,
};
