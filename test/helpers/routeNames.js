// Listed here so that a screen's test does not import every other screen.
export const ROUTE_NAMES = `
  Tabs SignIn SignUp EmailLink EmailLinkRedeem
  Menu Profile Password NotificationSettings Language AllergenFilter FollowUs
  DeleteAccount SupportThreads SupportThread Inbox OrderLookup SupportOrder
  Home Following Orders LocationPrompt ChangeLocation ListingDetail Store
  StoreMap Cart OrderDetail
  StoreOrders StoreListings VerifyPickup Sales StoreOrderDetail StoreSetup
  StoreSettings ListingEditor Schedules ScheduleEditor
`
  .trim()
  .split(/\s+/);
