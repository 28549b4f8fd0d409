export const LEARN_ROUTES = {
  Search: () => require('../../screens/learn/search/SearchScreen').SearchScreen,
  Week: () => require('../../screens/learn/week/WeekScreen').WeekScreen,
  ArticleList: () => require('../../screens/learn/articles/ArticleListScreen').ArticleListScreen,
  Article: () => require('../../screens/learn/articles/ArticleScreen').ArticleScreen,
  Mutterpass: () => require('../../screens/learn/mutterpass/MutterpassScreen').MutterpassScreen,
  Foods: () => require('../../screens/learn/foods/FoodsScreen').FoodsScreen,
  Phrases: () => require('../../screens/learn/PhrasesScreen').PhrasesScreen,
  Glossary: () => require('../../screens/learn/glossary/GlossaryScreen').GlossaryScreen,
  Resources: () => require('../../screens/learn/ResourcesScreen').ResourcesScreen,
  Bookmarks: () => require('../../screens/bookmarks/BookmarksScreen').BookmarksScreen,
};
