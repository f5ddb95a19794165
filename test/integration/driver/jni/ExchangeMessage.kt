package expo.modules.databasedriver

import java.util.concurrent.LinkedBlockingQueue

/** Sends standard input to the library as one request and prints the first message. */
fun main() {
  val messages = LinkedBlockingQueue<String>()
  DriverLibrary.listener = messages::put
  DriverLibrary.sendRequest(System.`in`.readBytes().decodeToString())
  System.out.write(messages.take().encodeToByteArray())
  System.out.flush()
}
