/*
 * On the web, the stack hides a covered screen with display: none. Its list then measures every row as 0 high,
 * draws them all and loses its place. Inactive tabs are not hidden at all, so the Tab key would walk into them.
 */
div[aria-hidden='true']:has(h1) {
  display: flex !important;
  visibility: hidden;
}
