interface SystemDialog<Choice extends string> {
  title: string;
  content?: string | HTMLElement;
  /** Maps each choice to its button label. Escape selects the last one. */
  buttons: Record<Choice, string>;
}

/** Stands in for a prompt that the operating system draws above the app. */
export function showSystemDialog<Choice extends string>({
  title,
  content = '',
  buttons,
}: SystemDialog<Choice>): Promise<Choice> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', title);
  dialog.style.cssText =
    'width:min(300px,80vw);padding:0;border:0;border-radius:14px;font:15px system-ui;text-align:center';
  const heading = document.createElement('h2');
  heading.textContent = title;
  heading.style.cssText = 'margin:20px 16px 4px;font-size:17px';
  const body = document.createElement('div');
  body.style.cssText = 'margin:0 16px 16px;max-height:50vh;overflow:auto;white-space:pre-wrap';
  body.append(content);
  dialog.append(heading, body);

  const choices = Object.keys(buttons) as Choice[];
  for (const choice of choices) {
    const button = document.createElement('button');
    button.textContent = buttons[choice];
    button.style.cssText =
      'display:block;width:100%;height:46px;border:0;border-top:1px solid #ccc;background:none;color:#05c;font:inherit';
    button.onclick = () => dialog.close(choice);
    dialog.append(button);
  }

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve((dialog.returnValue || choices.at(-1)) as Choice);
    };
  });
}
