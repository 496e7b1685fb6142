/** A change that can't be made. Its message is for the cook, and says what to do next. */
export class Refusal extends Error {}
