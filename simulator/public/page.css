* {
  box-sizing: border-box;
  font: inherit;
}
body {
  display: flex;
  height: 100dvh;
  margin: 0;
  color: #17202b;
  background: #f4f6f9;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  margin: 0;
  font-size: 20px;
  font-weight: 700;
}
nav {
  width: 300px;
  padding: 16px;
  overflow: auto;
  background: #fff;
  border-right: 1px solid #d5dbe4;
}
input,
select,
button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid #7d8896;
  border-radius: 8px;
  background: #fff;
}
input[type='checkbox'] {
  min-height: 0;
}
form button {
  color: #fff;
  background: #0b6a7d;
  border: 0;
  font-weight: 600;
  cursor: pointer;
}
#new-customer,
#new-customer label,
#chats {
  display: grid;
  gap: 4px;
  margin-bottom: 8px;
}
#chats button {
  text-align: left;
  border-color: transparent;
  cursor: pointer;
}
#chats button[aria-current='true'] {
  background: #dff4f8;
}
main:not([hidden]) {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 16px;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 0;
  overflow: auto;
  list-style: none;
}
#messages li {
  max-width: 75%;
  padding: 8px 14px;
  border-radius: 16px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.customer {
  align-self: flex-end;
  color: #fff;
  background: #0b6a7d;
}
.business {
  align-self: flex-start;
  background: #fff;
}
#notice {
  color: #a3161f;
}
#write {
  display: flex;
  gap: 8px;
}
#write input {
  flex: 1;
  min-width: 0;
}
@media (width < 700px) {
  body {
    flex-direction: column;
  }
  nav {
    width: auto;
    max-height: 45%;
  }
  main {
    min-height: 0;
  }
}
