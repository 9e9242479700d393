/** redux-persist logs each failed write. Tests that fail writes on purpose call this. */
export function expectWriteFailures() {
  const report = console.error;
  beforeEach(() =>
    jest.spyOn(console, 'error').mockImplementation((first, ...rest) => {
      if (first !== 'Error storing data') report(first, ...rest);
    }),
  );
  afterEach(() => console.error.mockRestore());
}
