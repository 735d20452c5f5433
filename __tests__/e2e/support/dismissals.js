/** The ways to put a bottom sheet away. */
export const DISMISSALS = {
  "a stray tap": (user) => user.tap("d5"),
  back: (user) => user.press("phone-back"),
  async "a pull down"(user) {
    const grip = user.see("sheet-grip");
    await grip.click({ trial: true });
    const { x, y, width } = await grip.boundingBox();
    const start = { x: x + width / 2, y: y + 10 };
    await user.pointer.down(start);
    await user.glide(start, { ...start, y: start.y + 120 }, 8);
    await user.pointer.up();
  },
};
